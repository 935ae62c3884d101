import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {DUSK_PALETTE} from '../../assets/palette';
import {useTargetSummary} from '../../hooks/useTarget';
import {useTheme} from '../../hooks/useTheme';
import {selectAmbientReading} from '../../redux/selectors';
import {AppText} from '../common/AppText';
import {Gradient} from '../common/Gradient';
import {Icon} from '../common/Icon';

const MISSING_READING_CAUSES = {
  wifi: 'This light doesn’t report the ambient light.',
  ble: 'The reading needs Wi-Fi. Auto mode still works.',
  connecting: 'Connecting…',
  offline: 'The reading returns when the light is back online.',
};
const TEXT_STYLE = {color: DUSK_PALETTE.text, textAlign: 'center'};

export const AmbientCard = ({targetId}) => {
  const {tw} = useTheme();
  const {connection} = useTargetSummary(targetId);
  const reading = useSelector(state => selectAmbientReading(state, targetId));
  const hasReading = reading !== null;
  return (
    <View
      accessible
      style={tw.style('overflow-hidden rounded-2xl', {
        backgroundColor: DUSK_PALETTE.gradient[1],
      })}>
      <Gradient colors={DUSK_PALETTE.gradient} isVertical />
      <View style={tw`min-h-46 items-center justify-center p-5`}>
        <Icon name="weather-sunset" size={48} color={DUSK_PALETTE.icon} />
        <AppText variant={hasReading ? 'value' : 'heading'} style={TEXT_STYLE}>
          {hasReading ? reading : 'No reading'}
        </AppText>
        <AppText variant="strongCaption" style={TEXT_STYLE}>
          {hasReading
            ? 'Ambient light now'
            : (MISSING_READING_CAUSES[connection] ??
              'This zone has no lights yet.')}
        </AppText>
      </View>
    </View>
  );
};
