export { PlanBanner } from './components/PlanBanner';
