import type {ClaimSelection} from '../types/claim';
import type {ExpenseFilter} from '../types/expenseFilter';
import type {ExportRequest} from '../types/export';
import {createQueryFn} from './createQueryFn';
import {taskApi} from './taskApi';

/** A claim becomes a reimbursement package, and a Timeline filter a workbook. */
export type ExportSource =
  {selection: ClaimSelection} | {filter: ExpenseFilter};

export const {useExportExpensesMutation} = taskApi.injectEndpoints({
  endpoints: build => ({
    exportExpenses: build.mutation({
      queryFn: createQueryFn(
        async (context, request: ExportRequest & ExportSource) => {
          const {exportPackage, exportWorkbook} =
            await import('../services/export');
          return 'selection' in request
            ? exportPackage(context, request)
            : exportWorkbook(context, request);
        },
      ),
    }),
  }),
});
