import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import { useStyles } from '../../../theme';
import { Button } from '../../ui/Button/Button';
import { buildStyles } from './LegalLinks.styles';

export function LegalLinks(): ReactElement {
  const styles = useStyles(buildStyles);
  const { links, openUrl } = useServices();
  const openLink = useAsyncAction(openUrl);
  return (
    <View style={styles.links}>
      <Button variant="text" label="Terms of use" onPress={() => openLink.run(links.termsUrl)} />
      <Button
        variant="text"
        label="Privacy policy"
        onPress={() => openLink.run(links.privacyUrl)}
      />
      <Button variant="text" label="Support" onPress={() => openLink.run(links.supportUrl)} />
    </View>
  );
}
