import type { ProblemCommand, Problem, ProblemInput, Report, ReportInput } from '#contract';

import { useCommand, usePagedQuery, type Command, type PagedQuery } from './useApi';

export function useReports(id: string): PagedQuery<Report> {
  return usePagedQuery('listReports', { params: { id } });
}

export function usePostReport(id: string): Command<ReportInput> {
  return useCommand(({ api }, body) => api.postReport({ params: { id }, body }));
}

export function useReportProblem(id: string): Command<ProblemInput> {
  return useCommand(({ api }, body) => api.reportProblem({ params: { id }, body }));
}

export function useProblemCommand(id: string, problemId: string): Command<ProblemCommand, Problem> {
  return useCommand(({ api }, body) => api.actOnProblem({ params: { id, problemId }, body }));
}
