export { ExpiredPlanBanner } from './components/ExpiredPlanBanner';
export { PlanBanner } from './components/PlanBanner';
