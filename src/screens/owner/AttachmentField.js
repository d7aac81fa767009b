import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../domain/limits.js';
import AppText from '../../components/AppText.js';
import Field from '../../components/Field.js';
import IconButton from '../../components/IconButton.js';
import IconTile from '../../components/IconTile.js';
import ImageSourceSheet from '../../components/ImageSourceSheet.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import MediaImage from '../../components/MediaImage.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useToast } from '../../components/ToastProvider.js';
import Touchable from '../../components/Touchable.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, SPACING } from '../../utils/theme.js';

const PDF_TYPE = 'application/pdf';
const PREVIEW_SIZE = 56;

/** A required form field that holds one picked photo or, with `acceptsPdf`, a PDF. */
export default function AttachmentField({ control, name, label, hint, acceptsPdf = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { documentPicker } = useServices();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (value) => {
        if (!value) return t('owner.attachment.required');
        return value.size > LIMITS.uploadBytes ? t('errors.payload_too_large') : true;
      },
    },
  });
  const file = field.value;
  const isPdf = file?.type === PDF_TYPE;

  async function pickPdf() {
    try {
      const document = await documentPicker.pickDocument([PDF_TYPE]);
      if (document) field.onChange(document);
    } catch {
      showToast(t('owner.attachment.unreadable'), { isError: true });
    }
  }

  const pdfAction = {
    icon: 'file-pdf-box',
    label: t('owner.attachment.pickPdf'),
    onPress: pickPdf,
  };

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {file ? (
        <ListCard>
          <ListRow
            leading={
              isPdf ? (
                <IconTile icon="file-pdf-box" size={PREVIEW_SIZE} />
              ) : (
                <MediaImage source={{ uri: file.uri }} style={styles.preview} />
              )
            }
            title={isPdf ? file.name : t('owner.attachment.photoAdded')}
            trailing={
              <IconButton
                icon="close"
                label={t('owner.attachment.remove')}
                onPress={() => field.onChange(null)}
              />
            }
          />
        </ListCard>
      ) : (
        <Touchable
          onPress={() => setIsSheetVisible(true)}
          style={[
            styles.placeholder,
            {
              backgroundColor: colors.card,
              borderColor: fieldState.error ? colors.danger : colors.outline,
            },
          ]}
        >
          <IconTile icon={acceptsPdf ? 'file-document-plus-outline' : 'camera-plus-outline'} />
          <AppText variant="label" color="primary" isCentered>
            {acceptsPdf ? t('owner.attachment.addPhotoOrPdf') : t('media.addPhoto')}
          </AppText>
        </Touchable>
      )}
      <ImageSourceSheet
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPick={field.onChange}
        extraActions={acceptsPdf ? [pdfAction] : []}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: RADIUS.chip },
});
