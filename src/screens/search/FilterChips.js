import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../../../domain/categories.js';
import { SPOKEN_LANGUAGES } from '../../../domain/languages.js';
import Chip from '../../components/Chip.js';
import Column from '../../components/Column.js';
import OptionList from '../../components/OptionList.js';
import Sheet from '../../components/Sheet.js';
import { updateFilters } from '../../stores/searchStore.js';
import ChipScroller from './ChipScroller.js';
import { SHORTCUTS } from './shortcuts.js';

const CHIP_CATEGORIES = CATEGORIES.filter((category) => category !== 'mosque');

function isShortcutSelected({ categories, openNow }, filters) {
  if (openNow) return filters.openNow;
  return (
    categories.length === filters.categories.length &&
    categories.every((category) => filters.categories.includes(category))
  );
}

function toggleShortcut({ categories, openNow }, isSelected) {
  if (openNow) updateFilters({ openNow: !isSelected, hoursUnknown: false });
  else updateFilters({ categories: isSelected ? [] : categories });
}

export default function FilterChips({ filters }) {
  const { t } = useTranslation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const { categories, language, hoursUnknown } = filters;
  // While a shortcut stands for the categories, a category chip narrows to itself.
  const hasCategoryShortcut = SHORTCUTS.some(
    (shortcut) => shortcut.filters.categories === categories,
  );
  const chosenCategories = hasCategoryShortcut ? [] : categories;

  function toggleCategory(category) {
    const others = chosenCategories.filter((other) => other !== category);
    updateFilters({
      categories: chosenCategories.includes(category) ? others : [...others, category],
    });
  }

  return (
    <Column>
      <ChipScroller>
        {hoursUnknown && (
          <Chip
            label={t('hours.unknown')}
            isSelected
            onPress={() => updateFilters({ hoursUnknown: false })}
          />
        )}
        {SHORTCUTS.map((shortcut) => {
          const isSelected = isShortcutSelected(shortcut.filters, filters);
          return (
            <Chip
              key={shortcut.name}
              icon={shortcut.icon}
              label={t(`shortcut.${shortcut.name}`)}
              isSelected={isSelected}
              onPress={() => toggleShortcut(shortcut.filters, isSelected)}
            />
          );
        })}
        <Chip
          icon="translate"
          label={language ? t(`language.${language}`) : t('search.language')}
          isSelected={language !== null}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </ChipScroller>
      <ChipScroller>
        {CHIP_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`categoryPlural.${category}`)}
            isSelected={chosenCategories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ChipScroller>
      <Sheet
        title={t('search.language')}
        isVisible={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
      >
        <OptionList
          label={t('search.language')}
          value={language}
          options={[
            { value: null, label: t('search.anyLanguage') },
            ...SPOKEN_LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) })),
          ]}
          onChange={(value) => {
            updateFilters({ language: value });
            setIsChoosingLanguage(false);
          }}
        />
      </Sheet>
    </Column>
  );
}
