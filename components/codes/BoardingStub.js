import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { nearestDate } from '../../codes/meaning/boardingPass';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { Fact } from '../basics/Fact';
import { Icon } from '../basics/Icon';

const NOTCH = 16;

// A boarding pass as a ticket stub for each leg. `ground` names the colour behind it.
export function BoardingStub({ pass, ground = 'page' }) {
  return pass.legs.map((leg, index) => (
    <Leg key={index} name={pass.name} leg={leg} ground={ground} />
  ));
}

function Leg({ name, leg: { from, to, flight, dayOfYear, seat }, ground }) {
  const colors = useColors();
  const labels = TEXT.boardingPass;
  const date = nearestDate(dayOfYear, new Date());
  const notch = [styles.notch, { backgroundColor: colors[ground] }];

  return (
    <View style={[styles.stub, { backgroundColor: colors.accentTint }]}>
      <View accessible aria-label={labels.spokenRoute(from, to)} style={styles.route}>
        <AppText type="homeTitle">{from}</AppText>
        <Icon name="airplane" color="accent" />
        <AppText type="homeTitle">{to}</AppText>
      </View>
      <View style={styles.tear}>
        <View style={notch} />
        <Svg height={2} style={styles.perforation}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.accent}
            strokeOpacity={0.4}
            strokeDasharray="4 4"
          />
        </Svg>
        <View style={notch} />
      </View>
      <View style={styles.facts}>
        <Fact label={labels.passenger} value={name} style={styles.passenger} />
        <Fact label={labels.flight} value={flight} />
        {date && <Fact label={labels.day} value={labels.date(date)} />}
        {seat !== '' && <Fact label={labels.seat} value={seat} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stub: { paddingVertical: SPACE.parts, borderRadius: RADIUS.list, overflow: 'hidden' },
  route: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.screen,
  },
  tear: { flexDirection: 'row', alignItems: 'center', gap: 4, marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: RADIUS.round },
  perforation: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 14,
    rowGap: SPACE.tight,
    paddingHorizontal: SPACE.screen,
  },
  passenger: { flexGrow: 1, flexBasis: 80 },
});
