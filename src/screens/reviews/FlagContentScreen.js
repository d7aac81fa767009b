import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FLAG_REASONS } from '../../../domain/community.js';
import { flagContent } from '../../api/reviews.js';
import Banner from '../../components/Banner.js';
import Header from '../../components/Header.js';
import OptionList from '../../components/OptionList.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import SubmitFooter from '../../components/SubmitFooter.js';
import { useWrite } from '../../hooks/useWrite.js';

const REASON_ICONS = {
  offensive: 'message-alert-outline',
  spam: 'bullhorn-outline',
  privacy: 'shield-account-outline',
  other: 'dots-horizontal-circle-outline',
};

/** The route params are `{ reviewId }` or `{ photoId }`. */
export default function FlagContentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  const write = useWrite(flagContent, {
    successMessage: t('flag.done'),
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <Screen
      header={<Header title={route.params.reviewId ? t('flag.review') : t('flag.photo')} />}
      footer={
        <SubmitFooter
          write={write}
          label={t('flag.submit')}
          isDisabled={reason === null}
          onSubmit={() => write.submit({ ...route.params, reason })}
        />
      }
    >
      <Section title={t('flag.question')}>
        <OptionList
          label={t('flag.question')}
          options={FLAG_REASONS.map((value) => ({
            value,
            icon: REASON_ICONS[value],
            label: t(`flag.reason.${value}`),
          }))}
          value={reason}
          onChange={setReason}
        />
      </Section>
      <Banner icon="incognito" message={t('flag.notice')} />
    </Screen>
  );
}
