import isEqual from 'lodash/isEqual';
import {useSelector} from 'react-redux';
import {Screen} from '../components/common/Screen';
import {StateMessage} from '../components/common/StateMessage';
import {ProblemCard} from '../components/home/ProblemCard';
import {selectProblems} from '../redux/selectors';

export const Attention = ({navigation}) => {
  const problems = useSelector(selectProblems, isEqual);
  const list = {
    data: problems,
    keyExtractor: ({cause, lightIds}) => `${cause}:${lightIds[0]}`,
    renderItem: ({item}) => <ProblemCard problem={item} />,
  };
  return (
    <Screen title="Needs attention" list={problems.length > 0 && list}>
      {problems.length === 0 && (
        <StateMessage
          icon="check-circle-outline"
          title="All good"
          message="Nothing needs your attention."
          action={{label: 'Back to Lights', onPress: navigation.popToTop}}
        />
      )}
    </Screen>
  );
};
