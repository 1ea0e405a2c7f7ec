import { setMinuteOfDay, type QuietHours } from '@tallystar/domain';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../../components/ui/Badge/Badge';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SwitchRow } from '../../../components/ui/SwitchRow/SwitchRow';
import { formatClockTime } from '../../../format';
import { useAppSelector } from '../../../hooks/common/storeHooks';
import { useIsOnline } from '../../../hooks/common/useConnectivity';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { selectQuietHours } from '../../../redux/reminders/reminderSelectors';
import { TimeSheet } from './TimeSheet';
import { useProfileSetting } from './useProfileSetting';

interface TimeField {
  name: keyof QuietHours;
  otherName: keyof QuietHours;
  title: string;
}

const INITIAL_QUIET_HOURS: QuietHours = { startMinute: 21 * 60, endMinute: 7 * 60 };

const TIME_FIELDS: TimeField[] = [
  { name: 'startMinute', otherName: 'endMinute', title: 'Quiet from' },
  { name: 'endMinute', otherName: 'startMinute', title: 'Quiet until' },
];

function formatMinuteOfDay(minuteOfDay: number): string {
  return formatClockTime(setMinuteOfDay(Date.now(), minuteOfDay));
}

export function QuietHoursSection(): ReactElement {
  const { database } = useServices();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const [quietHours, setQuietHours] = useProfileSetting(useAppSelector(selectQuietHours), value =>
    database.updateProfile(userId, { quietHours: value }),
  );
  const [editedField, setEditedField] = useState<TimeField | null>(null);

  return (
    <>
      <ListCard>
        <SwitchRow
          title="Quiet hours"
          subtitle="A time when nothing rings"
          leading={<IconTile icon={Moon} isDimmed={!isOnline} />}
          value={quietHours !== null}
          disabled={!isOnline}
          onValueChange={isEnabled => setQuietHours(isEnabled ? INITIAL_QUIET_HOURS : null)}
        />
        {quietHours &&
          TIME_FIELDS.map(field => (
            <ListRow
              key={field.name}
              title={field.title}
              accessibilityLabel={`${field.title} ${formatMinuteOfDay(quietHours[field.name])}`}
              trailing={<Badge tone="success" label={formatMinuteOfDay(quietHours[field.name])} />}
              disabled={!isOnline}
              onPress={() => setEditedField(field)}
            />
          ))}
      </ListCard>
      {quietHours && (
        <FieldMessage hint="A reminder waits until they end. If that would be too late, it rings just before they start." />
      )}
      {quietHours && editedField && (
        <TimeSheet
          title={editedField.title}
          value={quietHours[editedField.name]}
          excludedValue={quietHours[editedField.otherName]}
          onConfirm={value => setQuietHours({ ...quietHours, [editedField.name]: value })}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
