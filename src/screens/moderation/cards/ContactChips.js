import { StyleSheet } from 'react-native';
import Chip from '../../../components/Chip.js';
import Row from '../../../components/Row.js';
import { useOpenUrl } from '../../../hooks/useOpenUrl.js';
import { isolateLeftToRight } from '../../../utils/format.js';
import { getPhoneUrl } from '../../../utils/placeLinks.js';

/** The phone number and website with which a moderator can check an item. */
export default function ContactChips({ place: { phone, website } }) {
  const openUrl = useOpenUrl();
  if (!phone && !website) return null;
  return (
    <Row isWrapping style={styles.chips}>
      {phone && (
        <Chip
          icon="phone-outline"
          label={isolateLeftToRight(phone)}
          onPress={() => openUrl(getPhoneUrl(phone))}
        />
      )}
      {website && (
        <Chip icon="web" label={new URL(website).hostname} onPress={() => openUrl(website)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
