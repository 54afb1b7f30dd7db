import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Button, CoverArt, Logo, RiseIn, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_TARGET, palettes, spacing } from '@/constants';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { useAuthEndReason } from '@/lib/auth/authSession';
import { signIn } from '@/lib/auth/signIn';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { ThemeProvider } from '@/lib/theme';
import type { RootScreenProps } from '@/navigation/types';

const { background } = palettes.dark;

/** The headline's size as a share of the screen's width, so that each line stays one line. */
const HEADLINE_SCALE = 0.13;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const insets = useSafeAreaInsets();
  const endReason = useAuthEndReason();
  const isTallWindow = useIsTallWindow();
  const isFocused = useIsFocused();
  const fontSize = Math.min(useWindowDimensions().width * HEADLINE_SCALE, 60);
  const headline = [styles.headline, { fontSize, lineHeight: fontSize * 1.04 }];
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
        <CoverArt
          seed="sign-in"
          sky="sunset"
          terrain="bowl"
          fadeTo={background}
          style={styles.art}
        />
        <RiseIn style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
          <Logo size={isTallWindow ? 56 : 40} />
          <Text role="heading" variant="display" allowFontScaling={false} style={headline}>
            {t('signIn.headlineParks')}
            {'\n'}
            <Text variant="display" color="accentText" allowFontScaling={false} style={headline}>
              {t('signIn.headlineSessions')}
            </Text>
          </Text>
          <Text color="textSecondary">{t('signIn.pitch')}</Text>
          {endReason && !error && <Banner message={t(`signIn.${endReason}`)} />}
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('signIn.action')}
            loading={isPending}
            onPress={() => mutate()}
            style={styles.button}
          />
          <Touchable
            role="link"
            onPress={() => navigation.navigate('CommunityRules')}
            style={styles.terms}
          >
            <Text variant="caption" color="textSecondary" align="center">
              <Trans
                t={t}
                i18nKey="signIn.terms"
                components={{
                  rules: <Text variant="caption" color="textSecondary" style={styles.link} />,
                }}
              />
            </Text>
          </Touchable>
        </RiseIn>
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: background },
  content: { flexGrow: 1 },
  art: { flex: 1, minHeight: 120 },
  panel: { gap: spacing.md, paddingHorizontal: spacing.xl },
  headline: { textTransform: 'uppercase' },
  button: { marginTop: spacing.md },
  terms: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', marginTop: -spacing.sm },
  link: { textDecorationLine: 'underline' },
});
