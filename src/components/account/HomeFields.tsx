import type { UseFormReturn } from 'react-hook-form';
import type { ProfileValues } from '@/lib/auth/profileSchema';

export const HomeFields = (_: { form: UseFormReturn<ProfileValues> }) => null;
