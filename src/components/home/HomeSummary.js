import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {BAR_FONT_SCALE_LIMIT} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {selectHomeSummary, selectProblems} from '../../redux/selectors';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

const selectHasProblems = state => selectProblems(state).length > 0;

const selectSummaryText = state => {
  const {connection, lightCount, litCount, offlineCount} =
    selectHomeSummary(state);
  if (connection === 'connecting') {
    return 'Connecting…';
  }
  const litText = `${litCount} of ${lightCount} on`;
  if (offlineCount > 0) {
    return `${litText} · ${offlineCount} offline`;
  }
  return selectHasProblems(state) ? `${litText} · Needs attention` : litText;
};

/** The line under Home's title. With a problem, it opens Needs attention. */
export const HomeSummary = () => {
  const {tw} = useTheme();
  const navigation = useNavigation();
  const text = useSelector(selectSummaryText);
  const hasProblems = useSelector(selectHasProblems);
  const label = (
    <AppText
      variant="strongCaption"
      color="onHeader"
      maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      style={tw`shrink`}>
      {text}
    </AppText>
  );

  // The padding extends the touch target over the title.
  return hasProblems ? (
    <Touchable
      aria-label={`${text}. See what needs attention`}
      onPress={() => navigation.navigate('attention')}
      style={tw`-mt-7.5 flex-row items-center pt-7.5`}>
      {label}
      <Icon name="chevron-right" size={18} color="onHeader" />
    </Touchable>
  ) : (
    label
  );
};
