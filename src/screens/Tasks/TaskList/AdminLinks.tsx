import Archive from 'lucide-react-native/icons/archive';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';

interface AdminLinksProps {
  groupId: string;
  onOpenArchive(): void;
}

export function AdminLinks({ groupId, onOpenArchive }: AdminLinksProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        icon={Repeat}
        title="Repeating tasks"
        hasChevron
        onPress={() => navigation.navigate('SeriesList', { groupId })}
      />
      <ListRow icon={Archive} title="Archived tasks" hasChevron onPress={onOpenArchive} />
    </ListCard>
  );
}
