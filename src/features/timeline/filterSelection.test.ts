import { listPeople, resolveSelection } from './filterSelection';

const biologic = { id: 'biologic', patientName: null };
const kneeMri = { id: 'kneeMri', patientName: 'Theo' };
const wheelchair = { id: 'wheelchair', patientName: 'Mom' };

test('lists the people by name, and the unnamed person last', () => {
  expect(listPeople([biologic, kneeMri, wheelchair, kneeMri])).toEqual(['Mom', 'Theo', null]);
});

test('keeps the unnamed person as a selection', () => {
  expect(resolveSelection({ patientName: null }, [biologic, kneeMri])).toEqual({
    patientName: null,
  });
});

test('drops a treatment that no longer exists', () => {
  expect(resolveSelection({ treatmentId: 'wheelchair' }, [biologic])).toEqual({});
});

test('drops a treatment of another person than the selected one', () => {
  const selection = { treatmentId: 'wheelchair', patientName: 'Theo' };
  expect(resolveSelection(selection, [kneeMri, wheelchair])).toEqual({ patientName: 'Theo' });
});

test('drops the person when only one is left', () => {
  expect(resolveSelection({ patientName: 'Mom' }, [wheelchair])).toEqual({});
});
