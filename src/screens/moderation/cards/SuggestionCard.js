import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge.js';
import CategoryTile from '../../../components/CategoryTile.js';
import ListRow from '../../../components/ListRow.js';
import Row from '../../../components/Row.js';
import { joinDetails } from '../../../utils/format.js';
import { useOpenDecision } from '../decisions/useDecision.js';
import ContactChips from './ContactChips.js';
import DecisionButtons from './DecisionButtons.js';
import ItemCard from './ItemCard.js';
import MemberRow from './MemberRow.js';
import Quote from './Quote.js';

export default function SuggestionCard({ item: suggestion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDecision = useOpenDecision();
  const { id, name, category } = suggestion;
  const featureLabels = [
    ...suggestion.facilities.map((facility) => t(`facility.${facility}`)),
    ...suggestion.languages.map((language) => t(`language.${language}`, language)),
  ];
  return (
    <ItemCard
      heading={
        <ListRow
          leading={<CategoryTile category={category} size={40} />}
          title={name}
          subtitle={joinDetails([t(`category.${category}`), suggestion.address])}
        />
      }
    >
      <MemberRow member={suggestion.member} sentAt={suggestion.createdAt} />
      <Quote text={suggestion.note} />
      {featureLabels.length > 0 && (
        <Row isWrapping>
          {featureLabels.map((label) => (
            <Badge key={label} tone="outline" label={label} />
          ))}
        </Row>
      )}
      <ContactChips place={suggestion} />
      <DecisionButtons
        decline={{
          onPress: () => openDecision('reject_suggestion', suggestion, { subject: name }),
        }}
        accept={{
          label: t('moderation.button.check'),
          onPress: () => navigation.navigate('ApproveSuggestion', { id }),
        }}
      />
    </ItemCard>
  );
}
