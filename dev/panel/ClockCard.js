import {MINUTES_PER_DAY} from '../simulator/clock';

const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const STEPS = [
  [15, '+15 min'],
  [60, '+1 hour'],
  [MINUTES_PER_DAY, '+1 day'],
];

const formatWeekMinute = weekMinute => {
  const dayName = DAY_NAMES[Math.floor(weekMinute / MINUTES_PER_DAY)];
  const time = [Math.floor(weekMinute / 60) % 24, weekMinute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return `${dayName} ${time}`;
};

export const ClockCard = ({simulator}) => (
  <section className="card" aria-label="Clock">
    <h3>The lights’ clock</h3>
    <p className="value">{formatWeekMinute(simulator.getClock())}</p>
    <div className="buttons">
      {STEPS.map(([minutes, label]) => (
        <button key={label} onClick={() => simulator.advanceClock(minutes)}>
          {label}
        </button>
      ))}
    </div>
    <p className="hint">Skip ahead to see schedules run.</p>
  </section>
);
