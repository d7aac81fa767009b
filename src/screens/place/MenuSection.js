import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import EnterTransition from '../../components/EnterTransition.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import { useFormat } from '../../hooks/useFormat.js';

const PREVIEW_ITEM_COUNT = 4;

export default function MenuSection({ menu }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded
      ? t('placeDetail.showLess')
      : t('placeDetail.showAll', { total: menu.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  function renderItem({ id, name, note, price }) {
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={note}
        trailing={price !== null && <AppText weight="bold">{formatPrice(price)}</AppText>}
      />
    );
  }

  return (
    <Section
      title={t('placeDetail.menu')}
      action={menu.length > PREVIEW_ITEM_COUNT ? toggleAction : null}
    >
      <ListCard>
        {menu.slice(0, PREVIEW_ITEM_COUNT).map(renderItem)}
        {isExpanded &&
          menu
            .slice(PREVIEW_ITEM_COUNT)
            .map((item) => <EnterTransition key={item.id}>{renderItem(item)}</EnterTransition>)}
      </ListCard>
    </Section>
  );
}
