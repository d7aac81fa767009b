import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { fetchIdentityProviders } from '../../api/accounts.js';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import Divider from '../../components/Divider.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useServices } from '../../hooks/useServices.js';

const DEVICE_ERROR = { code: 'identity_provider_unavailable' };

async function listUsableProviders(identity, signal) {
  const deviceProviders = await identity.listProviders();
  if (deviceProviders.length === 0) return [];
  const { items } = await fetchIdentityProviders({ signal });
  return deviceProviders.filter((provider) => items.includes(provider));
}

/** A button for each provider that both this phone and the server support. */
export default function ProviderButtons({ providerSignIn }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { identity } = useServices();
  const { data: providers = [] } = useQuery({
    queryKey: ['identityProviders'],
    queryFn: ({ signal }) => listUsableProviders(identity, signal),
  });
  const credentialRequest = useMutation({
    mutationFn: (provider) => identity.requestCredential(provider),
    onMutate: providerSignIn.reset,
    onSuccess: (credential, provider) =>
      credential && providerSignIn.submit({ provider, ...credential }),
  });
  if (providers.length === 0) return null;

  const isBusy = credentialRequest.isPending || providerSignIn.isPending;
  return (
    <Column gap="md">
      <Row gap="md">
        <Column isFlexible>
          <Divider />
        </Column>
        <AppText variant="secondary" color="textSecondary">
          {t('signIn.or')}
        </AppText>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
      {providers.map((provider) => (
        <identity.ProviderButton
          key={provider}
          provider={provider}
          label={t(`signIn.provider.${provider}`)}
          isDark={isDark}
          onPress={() => !isBusy && credentialRequest.mutate(provider)}
        />
      ))}
      {providerSignIn.isPending && (
        <ActivityIndicator aria-label={t('state.loading')} color={colors.primary} />
      )}
      <ErrorBanner error={credentialRequest.isError ? DEVICE_ERROR : providerSignIn.error} />
    </Column>
  );
}
