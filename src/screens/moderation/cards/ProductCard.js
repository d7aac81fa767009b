import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner.js';
import IconTile from '../../../components/IconTile.js';
import ListRow from '../../../components/ListRow.js';
import { useOpenDecision } from '../decisions/useDecision.js';
import DecisionButtons from './DecisionButtons.js';
import ItemCard from './ItemCard.js';
import MemberRow from './MemberRow.js';
import Quote from './Quote.js';

export default function ProductCard({ item: submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDecision = useOpenDecision();
  const { id, barcode, productName, ingredientsText, matchingSubmissionCount } = submission;
  const isInDatabase =
    submission.currentSource === 'database' && submission.currentIngredientsText !== null;
  return (
    <ItemCard
      heading={
        <ListRow
          leading={<IconTile icon="barcode" size={40} />}
          title={productName ?? t('moderation.product.unnamed')}
          subtitle={barcode}
        />
      }
    >
      <MemberRow member={submission.member} sentAt={submission.createdAt} />
      <Quote label={t('moderation.product.read')} text={ingredientsText} />
      <Quote label={t('moderation.product.current')} text={submission.currentIngredientsText} />
      {matchingSubmissionCount > 0 && (
        <Banner
          icon="account-multiple-check-outline"
          message={t('moderation.product.matches', { total: matchingSubmissionCount })}
        />
      )}
      {isInDatabase && <Banner tone="warning" message={t('errors.product_exists')} />}
      <DecisionButtons
        decline={{
          onPress: () =>
            openDecision('reject_product', submission, { subject: productName ?? barcode }),
        }}
        accept={
          !isInDatabase && {
            label: t('moderation.button.check'),
            onPress: () =>
              navigation.navigate('ApproveProduct', { id, barcode, productName, ingredientsText }),
          }
        }
      />
    </ItemCard>
  );
}
