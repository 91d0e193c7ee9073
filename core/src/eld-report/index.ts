export * from './buildEldReport';
export * from './findReadinessProblems';
export * from './reportDay';
export * from './convertPositionToReading';
