export * from './ReportControls';
export * from './ReportEmptyState';
export * from './ReportFooter';
export * from './ReportPreview';
export * from './useReport';
export * from './useReportSelection';
