import { DomainError } from '@tallystar/domain';
import { createCrashlyticsReporter } from './createCrashlyticsReporter';

function captureReport(error) {
  const recordError = jest.fn();
  createCrashlyticsReporter({ recordError }).reportError('saveCache', error);
  const [title, stackFrames] = recordError.mock.calls[0];
  return { title, stackFrames };
}

it('names the operation and the error code', () => {
  expect(captureReport(new DomainError('DEVICE_FAILURE', '')).title).toBe(
    'saveCache: DEVICE_FAILURE',
  );
});

it('includes the stack frames', () => {
  expect(captureReport(new TypeError('')).stackFrames[0]).toContain(
    'createCrashlyticsReporter.test',
  );
});

it.each([new Error('token=s3cret\n    at s3cret'), 's3cret', { name: 's3cret' }])(
  'omits the text of the error %#',
  error => {
    expect(JSON.stringify(captureReport(error))).not.toContain('s3cret');
  },
);
