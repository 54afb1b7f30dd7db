import Ban from 'lucide-react-native/icons/ban';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { LeaderboardSwitch } from '@/components/account/LeaderboardSwitch';
import { ReminderSettings } from '@/components/sessions/ReminderSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { ExportRow } from '@/components/settings/ExportRow';
import { ProSettings } from '@/components/settings/ProSettings';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { WebLinkRow } from '@/components/settings/WebLinkRow';
import { Avatar, ListGroup, ListRow, Screen, SectionHeader } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useDependencies } from '@/lib/dependencies';
import type { RootScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'account']);
  const { handle } = useMe();
  const { links } = useDependencies();

  return (
    <Screen scroll title={t('title')}>
      <ListGroup>
        <ListRow
          leading={<Avatar handle={handle} size={44} />}
          title={handle}
          subtitle={t('account:edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ListGroup>

      <SectionHeader title={t('sections.pro')} />
      <ProSettings />

      <SectionHeader title={t('sections.display')} />
      <DisplaySettings />

      <ReminderSettings />

      <SectionHeader title={t('sections.privacy')} />
      <ListGroup>
        <LeaderboardSwitch />
        <ListRow
          icon={Ban}
          title={t('blockedRiders')}
          onPress={() => navigation.navigate('BlockedRiders')}
        />
        {links.privacyPolicy && (
          <WebLinkRow icon={ShieldCheck} title={t('privacyPolicy')} url={links.privacyPolicy} />
        )}
      </ListGroup>

      <SectionHeader title={t('sections.data')} />
      <ListGroup>
        <ExportRow kind="log" />
        <ExportRow kind="account" />
      </ListGroup>

      <SectionHeader title={t('sections.about')} />
      <ListGroup>
        {links.support && <WebLinkRow icon={LifeBuoy} title={t('support')} url={links.support} />}
        <ListRow
          icon={HeartHandshake}
          title={t('communityRules')}
          onPress={() => navigation.navigate('CommunityRules')}
        />
        <ListRow
          icon={Info}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>

      <SectionHeader title={t('sections.account')} />
      <ListGroup>
        <SignOutRow />
        <ListRow
          destructive
          icon={Trash2}
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
