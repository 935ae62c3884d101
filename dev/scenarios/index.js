export {DAYS} from './days';
export {SCENARIOS, createHomeOfSize} from './scenarios';
export {seedHome} from './seedHome';
