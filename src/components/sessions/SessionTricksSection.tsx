import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useTrickHistories } from '@/hooks/sessions/useLog';
import { useFormat } from '@/hooks/useFormat';

/** A session's tricks, each with its history and leading to its sessions in Log. */
export function SessionTricksSection({ tricks }: { tricks: readonly string[] }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { formatLocalDate } = useFormat();
  const histories = useTrickHistories().data?.items;
  if (tricks.length === 0) return null;

  function describeHistory(trick: string): string | undefined {
    const history = histories?.find(({ name }) => name === trick);
    return (
      history &&
      t('tricks.history', { count: history.sessionCount, date: formatLocalDate(history.firstDate) })
    );
  }

  return (
    <>
      <SectionHeader title={t('tricks.title')} />
      <ListGroup>
        {tricks.map((trick) => (
          <ListRow
            key={trick}
            title={trick}
            subtitle={describeHistory(trick)}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Log', params: { trick } }, { pop: true })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
