import { type Control, useWatch } from 'react-hook-form';
import { Avatar, Logo } from '@/components/ui';
import type { ProfileValues } from '@/lib/auth/profileSchema';

const SIZE = 72;

/** The avatar that the handle being typed would give. */
export function AvatarPreview({ control }: { control: Control<ProfileValues> }) {
  const handle = useWatch({ control, name: 'handle' }).replace(/\W/g, '');
  return handle ? <Avatar handle={handle} size={SIZE} /> : <Logo size={SIZE} />;
}
