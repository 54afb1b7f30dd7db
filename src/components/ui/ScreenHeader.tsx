import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET } from '@/constants';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: 'default' | 'overlay';
}

export function BackButton({ kind = 'back', variant }: BackButtonProps) {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? ChevronLeft : X}
      label={t(kind)}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

export interface ScreenHeaderProps {
  title: string;
  /** `large` is a tab's title. `back` and `close` centre the title beside that button. */
  header?: 'large' | 'back' | 'close';
  /** Shown at the trailing edge, usually an `IconButton`. */
  action?: ReactNode;
}

export function ScreenHeader({ title, header = 'back', action }: ScreenHeaderProps) {
  if (header === 'large') {
    return (
      <Row style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
    );
  }
  return (
    <Row style={styles.header}>
      <BackButton kind={header} />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_TARGET },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_TARGET, alignItems: 'flex-end' },
});
