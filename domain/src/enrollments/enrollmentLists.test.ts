import {
  buildEnrollment,
  buildEnrollmentEvent,
  buildSubmittedEnrollment,
} from '../../../tests/support/buildEnrollment';
import { listRejections, listSubmissionsOldestFirst, listTaskHistory } from './enrollmentLists';

it('lists submissions oldest first', () => {
  const enrollments = [300, 100, 200].map(submittedAt => buildSubmittedEnrollment({ submittedAt }));

  const submissions = listSubmissionsOldestFirst(enrollments);

  expect(submissions.map(({ submittedAt }) => submittedAt)).toEqual([100, 200, 300]);
});

it('lists rejections newest first, without retractions', () => {
  const history = [
    buildEnrollmentEvent('rejected', { reason: 'blurry' }),
    buildEnrollmentEvent('retracted'),
    buildEnrollmentEvent('rejected', { reason: 'too dark' }),
  ];

  const rejections = listRejections(buildEnrollment({ history }));

  expect(rejections.map(({ reason }) => reason)).toEqual(['too dark', 'blurry']);
});

it("merges the enrollees' histories, newest first", () => {
  const enrollments = [
    buildEnrollment({
      userId: 'first',
      history: [
        buildEnrollmentEvent('submitted', { at: 100 }),
        buildEnrollmentEvent('approved', { at: 300 }),
      ],
    }),
    buildEnrollment({
      userId: 'second',
      history: [buildEnrollmentEvent('submitted', { at: 200 })],
    }),
  ];

  expect(listTaskHistory(enrollments)).toMatchObject([
    { userId: 'first', type: 'approved' },
    { userId: 'second', type: 'submitted' },
    { userId: 'first', type: 'submitted' },
  ]);
});

it('lists an automatic approval above the submission of the same time', () => {
  const history = ['submitted', 'autoApproved'].map(type =>
    buildEnrollmentEvent(type, { at: 100 }),
  );

  const events = listTaskHistory([buildEnrollment({ history })]);

  expect(events.map(({ type }) => type)).toEqual(['autoApproved', 'submitted']);
});
