import {useWrite} from './useWrite';

export type ReportTarget = {tripId: string} | {reviewId: string};

export function useCreateReport(target: ReportTarget) {
  return useWrite((api, body: {description: string}) =>
    'tripId' in target
      ? api.post('/trips/{trip_id}/report', {
          path: {trip_id: target.tripId},
          body,
        })
      : api.post('/reviews/{review_id}/report', {
          path: {review_id: target.reviewId},
          body,
        }),
  );
}
