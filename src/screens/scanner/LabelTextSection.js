import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Divider from '../../components/Divider.js';
import MemberText from '../../components/MemberText.js';
import Section from '../../components/Section.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';

const PRODUCT_URL = 'https://world.openfoodfacts.org/product';

/** The text that was checked, and where it came from. */
export default function LabelTextSection({ scan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const isPhoto = scan.source === 'photo';
  return (
    <Section title={isPhoto ? t('scanner.result.readText') : t('scanner.result.listedText')}>
      <Card>
        <MemberText selectable>{scan.ingredientsText}</MemberText>
        <Divider />
        <AppText variant="secondary" color="textSecondary">
          {t(`scanner.source.${scan.source}`)}
        </AppText>
        {isPhoto && (
          <Button
            variant="secondary"
            icon="pencil-outline"
            label={t('scanner.correction.title')}
            onPress={() => navigation.navigate('ScanCorrection', { scanId: scan.id })}
          />
        )}
        {scan.source === 'database' && (
          <Button
            variant="text"
            icon="open-in-new"
            label={t('scanner.source.open')}
            onPress={() => openUrl(`${PRODUCT_URL}/${scan.barcode}`)}
          />
        )}
      </Card>
    </Section>
  );
}
