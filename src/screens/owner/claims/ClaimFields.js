import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listClaimRoles } from '../../../../domain/ownership.js';
import AppText from '../../../components/AppText.js';
import Banner from '../../../components/Banner.js';
import Field from '../../../components/Field.js';
import OptionList from '../../../components/OptionList.js';
import AttachmentField from '../AttachmentField.js';

const ROLE_ICONS = {
  owner: 'storefront-outline',
  manager: 'briefcase-outline',
  board_member: 'account-group-outline',
  imam: 'book-open-variant',
  other: 'account-outline',
};

export default function ClaimFields({ control, category, previousClaim }) {
  const { t } = useTranslation();
  const isMosque = category === 'mosque';
  const { field, fieldState } = useController({
    control,
    name: 'role',
    rules: { required: t('owner.claim.roleRequired') },
  });
  const roleOptions = listClaimRoles(category).map((role) => ({
    value: role,
    label: t(`owner.role.${role}`),
    icon: ROLE_ICONS[role],
  }));

  return (
    <>
      {previousClaim?.status === 'rejected' ? (
        <Banner
          tone="danger"
          title={t('owner.claim.rejectedTitle')}
          message={previousClaim.decisionReason}
          isMemberText
        />
      ) : (
        <AppText color="textSecondary">
          {isMosque ? t('owner.claim.mosqueIntroduction') : t('owner.claim.introduction')}
        </AppText>
      )}
      <Field label={t('owner.claim.role')} error={fieldState.error?.message}>
        <OptionList
          label={t('owner.claim.role')}
          options={roleOptions}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      <AttachmentField
        control={control}
        name="proof"
        label={t('owner.claim.proof')}
        hint={isMosque ? t('owner.claim.mosqueProofHint') : t('owner.claim.proofHint')}
        acceptsPdf
      />
      <Banner icon="shield-lock-outline" message={t('owner.claim.privacy')} />
    </>
  );
}
