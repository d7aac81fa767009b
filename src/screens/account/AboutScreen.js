import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import BrandMark from '../../components/BrandMark.js';
import Column from '../../components/Column.js';
import Header from '../../components/Header.js';
import HeaderCard from '../../components/HeaderCard.js';
import ListCard from '../../components/ListCard.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import LegalLinks from './LegalLinks.js';
import LinkRow from './LinkRow.js';
import PrivacyPromises from './PrivacyPromises.js';
import { useOpenPage } from './useOpenPage.js';

const DATA_SOURCES = {
  places: {
    name: 'OpenStreetMap',
    icon: 'map-outline',
    url: 'https://www.openstreetmap.org/copyright',
  },
  cities: { name: 'GeoNames', icon: 'city-variant-outline', url: 'https://www.geonames.org' },
  products: { name: 'Open Food Facts', icon: 'barcode', url: 'https://world.openfoodfacts.org' },
};

export default function AboutScreen() {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const openPage = useOpenPage();
  const header = (
    <Header title={t('about.title')}>
      <HeaderCard>
        <Row gap="lg">
          <BrandMark height={64} />
          <Column isFlexible>
            <AppText variant="title" color="onHeader">
              {t('about.appName')}
            </AppText>
            <AppText variant="secondary" color="onHeaderSecondary">
              {t('about.meaning')}
            </AppText>
          </Column>
        </Row>
      </HeaderCard>
    </Header>
  );
  return (
    <Screen isHeaderScrolling compactTitle={t('about.title')} header={header}>
      <PrivacyPromises />
      <LegalLinks>
        <LinkRow
          icon="email-outline"
          title={t('about.contact')}
          onPress={() => openPage('/contact')}
        />
      </LegalLinks>
      <Section title={t('about.credits')}>
        <ListCard>
          {Object.entries(DATA_SOURCES).map(([key, { name, icon, url }]) => (
            <LinkRow
              key={key}
              icon={icon}
              title={name}
              subtitle={t(`about.source.${key}`)}
              onPress={() => openUrl(url)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
