import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '@/components/settings/ExportRow';
import {
  Banner,
  Button,
  ConfirmSheet,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useDeleteAccount } from '@/hooks/settings/useDeleteAccount';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const { handle, isPro, totalSessions } = useMe();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAccount();

  return (
    <Screen
      scroll
      title={t('deletion.title')}
      footer={
        <Button
          label={t('deletion.action')}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Text color="textSecondary">{t('deletion.intro')}</Text>
      {isPro && <Banner tone="warning" icon={Sparkles} message={t('deletion.subscription')} />}

      <SectionHeader title={t('deletion.removedTitle')} />
      <ListGroup>
        <ListRow
          icon={NotebookText}
          title={t('deletion.log')}
          subtitle={t('deletion.logDetail', { count: totalSessions })}
        />
        <ListRow
          icon={MessageSquare}
          title={t('deletion.posts')}
          subtitle={t('deletion.postsDetail')}
        />
        <ListRow
          icon={Users}
          title={t('deletion.profile')}
          subtitle={t('deletion.profileDetail')}
        />
      </ListGroup>

      <SectionHeader title={t('deletion.keptTitle')} />
      <ListGroup>
        <ListRow icon={MapPin} title={t('deletion.parks')} subtitle={t('deletion.parksDetail')} />
      </ListGroup>

      <SectionHeader title={t('deletion.exportTitle')} />
      <ListGroup>
        <ExportRow kind="account" />
      </ListGroup>

      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage', { handle })}
        confirmLabel={t('deletion.confirm')}
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
