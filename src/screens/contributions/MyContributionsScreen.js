import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { requireSignIn } from '../../navigation/signInFlow.js';
import ReportList from './ReportList.js';
import SuggestionList from './SuggestionList.js';

export default function MyContributionsScreen({ navigation }) {
  const { t } = useTranslation();
  const [listName, setListName] = useState('reports');
  const openSuggestionForm = () => requireSignIn(() => navigation.navigate('SuggestPlace'));

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('contribution.title')}
          actions={
            <IconButton
              icon="map-marker-plus-outline"
              variant="header"
              label={t('suggestion.title')}
              onPress={openSuggestionForm}
            />
          }
        >
          <SegmentedControl
            variant="header"
            label={t('contribution.title')}
            options={[
              { value: 'reports', label: t('contribution.reports') },
              { value: 'suggestions', label: t('contribution.suggestions') },
            ]}
            value={listName}
            onChange={setListName}
          />
        </Header>
      }
    >
      {listName === 'reports' ? <ReportList /> : <SuggestionList onSuggest={openSuggestionForm} />}
    </Screen>
  );
}
