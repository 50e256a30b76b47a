import type {ServiceContext} from '../services/serviceContext';
import {type LocalizedMessage, UserError} from '../utils/userError';
import {showNotice} from './notices';
import {getServiceContext, type ThunkApi} from './serviceContext';

interface EndpointApi extends ThunkApi {
  type: 'query' | 'mutation';
  endpoint: string;
  signal: AbortSignal;
}

/** RTK Query rejects undefined data, so it becomes null. */
type QueryData<Result> = Result extends void ? null : Result;

/** Adapts a use case to an endpoint. A failed mutation is reported to the user here, not by its caller. */
export function createQueryFn<Argument = void, Result = void>(
  runUseCase: (
    context: ServiceContext,
    argument: Argument,
    signal: AbortSignal,
  ) => Promise<Result>,
) {
  return async (
    argument: Argument,
    endpointApi: EndpointApi,
  ): Promise<{data: QueryData<Result>} | {error: LocalizedMessage}> => {
    try {
      const result = await runUseCase(
        getServiceContext(endpointApi),
        argument,
        endpointApi.signal,
      );
      return {data: (result ?? null) as QueryData<Result>};
    } catch (error) {
      const message = describeFailure(error, endpointApi);
      if (endpointApi.type === 'mutation' && !endpointApi.signal.aborted) {
        endpointApi.dispatch(showNotice(message));
      }
      return {error: message};
    }
  };
}

function describeFailure(
  error: unknown,
  {type, endpoint}: EndpointApi,
): LocalizedMessage {
  if (error instanceof UserError) {
    return error.localizedMessage;
  }
  console.error(`Endpoint ${endpoint} failed`, error);
  return {key: type === 'mutation' ? 'errors.saveFailed' : 'errors.loadFailed'};
}
