import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/ui/IconTile/IconTile';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { useAsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import { useAppTheme } from '../../../theme';

interface ExternalLinkRowProps {
  icon: LucideIcon;
  title: string;
  url: string;
}

export function ExternalLinkRow({ icon, title, url }: ExternalLinkRowProps): ReactElement {
  const { colors, sizes } = useAppTheme();
  const openLink = useAsyncAction(useServices().openUrl);
  return (
    <ListRow
      role="link"
      leading={<IconTile icon={icon} tone="info" />}
      title={title}
      trailing={<ArrowUpRight size={sizes.icon} color={colors.textSecondary} />}
      onPress={() => openLink.run(url)}
    />
  );
}
