import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps } from 'react';
import { Banner, QueryContent } from '@/components/ui';
import { isNetworkError } from '@/lib/api/ApiError';

type ParkSectionContentProps<Data> = ComponentProps<typeof QueryContent<Data>> & {
  offlineMessage: string;
};

/** A section's query. With no signal it has no Retry of its own, since the screen's banner does. */
export function ParkSectionContent<Data>({
  offlineMessage,
  ...props
}: ParkSectionContentProps<Data>) {
  const { data, error } = props.query;
  if (data === undefined && isNetworkError(error)) {
    return <Banner icon={CloudOff} message={offlineMessage} />;
  }
  return <QueryContent compact {...props} />;
}
