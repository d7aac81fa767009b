import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import Header from '../../components/Header.js';
import HeaderCard from '../../components/HeaderCard.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { RADIUS } from '../../utils/theme.js';

/** The layout of each sign-in step. Its header scrolls away to make room for the keyboard. */
export default function SignInFrame({ icon, title, message, footer, children }) {
  const { colors } = useTheme();
  useAnnouncement(title);
  const header = (
    <Header title={title}>
      <HeaderCard>
        <Row gap="md">
          <View style={[styles.tile, { backgroundColor: colors.accent }]}>
            <Icon name={icon} size={26} color="onAccent" />
          </View>
          <Column isFlexible>
            <AppText color="onHeader">{message}</AppText>
          </Column>
        </Row>
      </HeaderCard>
    </Header>
  );
  return (
    <Screen isHeaderScrolling header={header} footer={footer}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
