import { toast } from 'burnt';
import { createToast } from '../../src/native/toast';

jest.mock('burnt', () => ({ toast: jest.fn() }));

test('puts the whole text in the title, which is all that Android shows, without an icon', () => {
  createToast().show('Too soon');

  expect(toast).toHaveBeenCalledWith({ title: 'Too soon', preset: 'none', duration: 2 });
});
