import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';

/** Offers photo mode for a barcode without ingredients. */
export default function MissingProduct({ product, onDismiss }) {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="barcode" />}
          title={product.name || product.digits}
          subtitle={product.name ? product.digits : t('scanner.mode.barcode')}
          trailing={
            <IconButton icon="close" label={t('scanner.result.scanAnother')} onPress={onDismiss} />
          }
        />
      </ListCard>
      <EmptyState
        icon="text-recognition"
        tone="info"
        title={product.name ? t('errors.ingredients_missing') : t('errors.product_not_found')}
        message={t('scanner.missing.message')}
      />
      <Banner icon="account-group-outline" tone="success" message={t('scanner.missing.sharing')} />
    </>
  );
}
