import { newEntryId } from '../schemas/catalogue';
import { translatedQuery } from '../schemas/catalogueQueries';
import { commonJob, commonJobInput } from '../schemas/commonJobs';
import { pageOf } from '../schemas/fields';
import { everyone, operators, type EndpointTable } from './endpoint';

export const commonJobEndpoints = {
  listCommonJobs: {
    summary: "List common jobs at today's prices",
    method: 'GET',
    path: '/catalogue/common-jobs',
    access: everyone,
    query: translatedQuery,
    response: pageOf(commonJob),
  },
  createCommonJob: {
    summary: 'Add a common job',
    method: 'POST',
    path: '/catalogue/common-jobs',
    access: operators,
    body: commonJobInput.extend(newEntryId),
    response: commonJob,
    creates: true,
  },
  updateCommonJob: {
    summary: 'Change a common job',
    method: 'PATCH',
    path: '/catalogue/common-jobs/:id',
    access: operators,
    body: commonJobInput.partial(),
    response: commonJob,
  },
} as const satisfies EndpointTable;
