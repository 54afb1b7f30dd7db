import { openBrowserAsync } from 'expo-web-browser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ComponentProps } from 'react';
import { Icon, ListRow } from '@/components/ui';

/** A row that opens `url` in the in-app browser. */
export function WebLinkRow({ url, ...row }: ComponentProps<typeof ListRow> & { url: string }) {
  return (
    <ListRow
      {...row}
      role="link"
      trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
      onPress={() => openBrowserAsync(url)}
    />
  );
}
