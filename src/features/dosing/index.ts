export { assessDose, findDoseViolations } from './assessment';
export type {
  DoseAssessment,
  DoseAssessmentInput,
  NearbyDose,
} from './assessment';
export * from './limits';
export * from './pickedTime';
export * from './quantity';
export * from './recentViolations';
export * from './rules';
export * from './status';
export * from './storedFlags';
export * from './strengthPresets';
export * from './strengths';
export * from './types';
export * from './weightChecks';
