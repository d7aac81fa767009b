import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { isValidPeriod } from '../../../../domain/ownership.js';
import { getLocalTime } from '../../../../domain/timeZones.js';
import Banner from '../../../components/Banner.js';
import FormTextField from '../../../components/FormTextField.js';
import { useNow } from '../../../hooks/useNow.js';
import { createLengthRules } from '../../../utils/fieldRules.js';
import AttachmentField from '../AttachmentField.js';
import FormDateField from '../editors/FormDateField.js';
import ListingEditor from '../editors/ListingEditor.js';
import { CERTIFICATE_FORM } from '../editors/sectionForms.js';

export default function SubmitCertificateScreen({ route }) {
  const { t } = useTranslation();
  const now = useNow();

  function renderFields({ form: { control }, listing }) {
    const today = getLocalTime(now, listing.timeZone).date;
    return (
      <>
        <FormTextField
          control={control}
          name="issuer"
          label={t('owner.certificate.issuer')}
          rules={createLengthRules(t, { min: 1, max: LIMITS.certificateIssuerLength })}
        />
        <FormDateField
          control={control}
          name="validUntil"
          label={t('owner.certificate.validUntil')}
          minimumDate={today}
          rules={{
            required: t('form.required'),
            validate: (date) => isValidPeriod(today, date) || t('errors.certificate_date_passed'),
          }}
        />
        <AttachmentField
          control={control}
          name="image"
          label={t('owner.certificate.photo')}
          hint={t('owner.certificate.photoHint')}
        />
        <Banner message={t('owner.certificate.verificationNote')} />
      </>
    );
  }

  return (
    <ListingEditor
      placeId={route.params.placeId}
      sectionForm={CERTIFICATE_FORM}
      saveLabel={t('owner.certificate.send')}
      successMessage={t('owner.certificate.sent')}
    >
      {renderFields}
    </ListingEditor>
  );
}
