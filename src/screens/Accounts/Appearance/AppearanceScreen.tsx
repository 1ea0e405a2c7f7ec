import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components/common/Screen/Screen';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { CheckIndicator } from '../../../components/ui/Checkbox/CheckIndicator';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { FormScrollView } from '../../../components/ui/FormScrollView/FormScrollView';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { ACCENT_LABELS, APPEARANCE_MODE_LABELS } from '../../../format/appearanceLabels';
import { useAppDispatch, useAppSelector } from '../../../hooks/common/storeHooks';
import { appearanceChanged, selectAppearance } from '../../../redux/appearance/appearanceSlice';
import type { RootScreenProps } from '../../../routes/routes';
import {
  ACCENT_NAMES,
  getThemeColors,
  useAppTheme,
  useStyles,
  type AppearanceMode,
} from '../../../theme';
import { buildStyles } from './AppearanceScreen.styles';
import { ModeThumbnail } from './ModeThumbnail';

const MODES: AppearanceMode[] = ['system', 'light', 'dark'];

export function AppearanceScreen({ navigation }: RootScreenProps<'Appearance'>): ReactElement {
  const styles = useStyles(buildStyles);
  const { colorScheme } = useAppTheme();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);

  return (
    <Screen header={<ScreenHeader title="Appearance" onBack={navigation.goBack} />}>
      <FormScrollView>
        <SectionTitle variant="overline" title="Theme" />
        <Card>
          <View role="radiogroup" aria-label="Theme" style={styles.modes}>
            {MODES.map(mode => (
              <AppPressable
                key={mode}
                role="radio"
                aria-checked={mode === appearance.mode}
                style={styles.mode}
                onPress={() => dispatch(appearanceChanged({ mode }))}
              >
                <ModeThumbnail
                  mode={mode}
                  accent={appearance.accent}
                  isSelected={mode === appearance.mode}
                />
                <AppText variant="label" isCentered>
                  {APPEARANCE_MODE_LABELS[mode]}
                </AppText>
                <CheckIndicator isChecked={mode === appearance.mode} />
              </AppPressable>
            ))}
          </View>
        </Card>
        <FieldMessage hint="System follows your device's light or dark setting." />

        <SectionTitle variant="overline" title="Accent color" style={styles.accentTitle} />
        <View role="radiogroup" aria-label="Accent color">
          <ListCard>
            {ACCENT_NAMES.map(accent => (
              <ListRow
                key={accent}
                role="radio"
                isChecked={accent === appearance.accent}
                leading={
                  <View
                    style={[
                      styles.swatch,
                      { backgroundColor: getThemeColors(colorScheme, accent).primary },
                    ]}
                  />
                }
                title={ACCENT_LABELS[accent]}
                trailing={<CheckIndicator isChecked={accent === appearance.accent} />}
                onPress={() => dispatch(appearanceChanged({ accent }))}
              />
            ))}
          </ListCard>
        </View>
      </FormScrollView>
    </Screen>
  );
}
