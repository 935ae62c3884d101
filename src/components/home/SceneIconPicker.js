import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {RoundIcon} from '../common/RoundIcon';
import {Touchable} from '../common/Touchable';

export const DEFAULT_SCENE_ICON = 'sofa-outline';

const SCENE_ICON_LABELS = {
  'sofa-outline': 'Sofa',
  'movie-open': 'Movie',
  'book-open-variant': 'Book',
  'silverware-fork-knife': 'Dinner',
  'coffee-outline': 'Coffee',
  'weather-night': 'Night',
  'white-balance-sunny': 'Sun',
  'party-popper': 'Party',
  laptop: 'Work',
  candle: 'Candle',
};

const SELECTED_COLORS = {color: 'onPrimary', background: 'primary'};
const UNSELECTED_COLORS = {
  color: 'onSurfaceVariant',
  background: 'surfaceVariant',
};

export const SceneIconPicker = ({value, onChange}) => {
  const {tw} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label="Icon"
      style={tw`flex-row flex-wrap gap-y-2`}>
      {Object.entries(SCENE_ICON_LABELS).map(([icon, label]) => (
        <Touchable
          key={icon}
          role="radio"
          aria-label={`${label} icon`}
          aria-checked={icon === value}
          onPress={() => onChange(icon)}
          style={tw`w-1/5 items-center`}>
          <RoundIcon
            name={icon}
            size={48}
            {...(icon === value ? SELECTED_COLORS : UNSELECTED_COLORS)}
          />
        </Touchable>
      ))}
    </View>
  );
};
