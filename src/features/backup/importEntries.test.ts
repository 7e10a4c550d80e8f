import {
  createSyncedPhones,
  exportText,
  importText,
  sendFile,
} from '../../testing/handover';
import { getHourMs, getHourTimestamp } from '../../testing/hours';
import {
  createHarnessWithChild,
  createStoreHarness,
  toDoseInput,
} from '../../testing/storeHarness';
import {
  deleteDose,
  deleteEpisode,
  editDose,
  endEpisode,
  resetEpisode,
  updateEpisodeNote,
} from '../store';
import { isEmptySummary } from '.';

const getEpisodes = phone => phone.getCollections().episodes;

function changeDose(phone, dose, profileId, hourCount, changes = {}) {
  phone.setHour(hourCount);
  phone.dispatch(
    editDose(dose, { ...toDoseInput(dose, profileId), ...changes }),
  );
}

function endActiveEpisode(phone, profileId, hourCount) {
  phone.setHour(hourCount);
  phone.dispatch(endEpisode(phone.getActiveEpisode(profileId).id));
}

describe('an added dose', () => {
  it.each([
    ['none', [2]],
    ['violation', [7.25]],
    ['urgent', [0, 1, 4, 5, 9]],
  ])(
    'has severity %s with a dose here at 8 h and doses there at %j',
    (severity, otherHours) => {
      const { phone, otherPhone, profileId } = createSyncedPhones();
      otherHours.forEach(hour => otherPhone.logDoseAt(profileId, hour));
      expect(sendFile(otherPhone, phone).people).toMatchObject([{ severity }]);
    },
  );

  it('is listed if it was given in the last 24 h, and otherwise only counted', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    otherPhone.logDoseAt(profileId, -14);
    const { dose } = otherPhone.logDoseAt(profileId, 2);
    expect(sendFile(otherPhone, phone).people).toMatchObject([
      {
        counts: { addedDoses: 2 },
        recentDoses: [
          { kind: 'added', dose: { id: dose.id }, isLikelyDuplicate: false },
        ],
      },
    ]);
  });

  it('is marked as a likely duplicate within 30 minutes of a dose here, and still counts', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    phone.logDoseAt(profileId, 9, { drug: 'ibuprofen', mg: 160 });
    otherPhone.logDoseAt(profileId, 9.5, { drug: 'ibuprofen', mg: 160 });
    const [{ recentDoses }] = sendFile(otherPhone, phone).people;
    expect(recentDoses).toMatchObject([{ isLikelyDuplicate: true }]);
    expect(phone.getDoses(profileId)).toHaveLength(3);
  });

  it('is no duplicate of the other drug', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    otherPhone.logDoseAt(profileId, 8, { drug: 'ibuprofen', mg: 160 });
    const [{ recentDoses }] = sendFile(otherPhone, phone).people;
    expect(recentDoses).toMatchObject([{ isLikelyDuplicate: false }]);
  });

  it('flags a dose here that it precedes, without changing its updatedAt', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    otherPhone.setHour(12);
    otherPhone.logDoseAt(profileId, 12);
    phone.setHour(13);
    const { dose } = phone.logDoseAt(profileId, 13);
    sendFile(otherPhone, phone);
    expect(phone.getDoses(profileId).at(-1)).toEqual({
      ...dose,
      flagged: true,
      flagReason: 'early',
    });
  });

  it("gets a refreshed flag in place of the file's", () => {
    const { phone, profileId } = createSyncedPhones();
    phone.logDoseAt(profileId, 9);
    const file = JSON.parse(exportText(phone));
    Object.assign(file.doses[0], { flagged: true, flagReason: 'dailyMax' });
    Object.assign(file.doses[1], { flagged: false, flagReason: null });
    const newPhone = createStoreHarness();
    importText(newPhone, JSON.stringify(file));
    expect(newPhone.getDoses(profileId)).toMatchObject([
      { flagReason: null },
      { flagReason: 'early' },
    ]);
  });
});

describe('a dose on both phones', () => {
  it('comes back, and is listed, when it was deleted here', () => {
    const { phone, otherPhone, profileId, dose } = createSyncedPhones();
    phone.dispatch(deleteDose(dose));
    const [{ recentDoses }] = sendFile(otherPhone, phone).people;
    expect(recentDoses).toMatchObject([{ kind: 'added', dose }]);
    expect(phone.getDoses(profileId)).toEqual([dose]);
  });

  it('stays when it was deleted there', () => {
    const { phone, otherPhone, profileId, dose } = createSyncedPhones();
    otherPhone.dispatch(deleteDose(dose));
    sendFile(otherPhone, phone);
    expect(phone.getDoses(profileId)).toEqual([dose]);
  });

  it('takes the later edit, and lists both versions', () => {
    const { phone, otherPhone, profileId, dose } = createSyncedPhones();
    changeDose(phone, dose, profileId, 11, { mg: 200 });
    changeDose(otherPhone, dose, profileId, 12, { mg: 120 });
    const [{ recentDoses }] = sendFile(otherPhone, phone).people;
    expect(recentDoses).toMatchObject([
      { kind: 'edited', previous: { mg: 200 }, dose: { mg: 120 } },
    ]);
  });

  it('is listed when an edit takes it out of the last 24 h', () => {
    const { phone, otherPhone, profileId, dose } = createSyncedPhones();
    changeDose(otherPhone, dose, profileId, 11, { givenAtMs: getHourMs(-16) });
    const [{ recentDoses }] = sendFile(otherPhone, phone).people;
    expect(recentDoses).toMatchObject([{ kind: 'edited' }]);
  });

  it('takes the later time when both edits have the same updatedAt', () => {
    const { phone, otherPhone, profileId, dose } = createSyncedPhones();
    changeDose(phone, dose, profileId, 11, { givenAtMs: getHourMs(7) });
    changeDose(otherPhone, dose, profileId, 11, { givenAtMs: getHourMs(9) });
    sendFile(otherPhone, phone);
    expect(phone.getDoses(profileId)).toMatchObject([
      { givenAt: getHourTimestamp(9) },
    ]);
  });

  it('moves to another person, and is listed under both', () => {
    const { phone, otherPhone, profileId, dose } = createSyncedPhones();
    changeDose(otherPhone, dose, otherPhone.addChild({ name: 'Leo' }), 11);
    expect(sendFile(otherPhone, phone).people).toMatchObject([
      { recentDoses: [{ kind: 'movedTo', otherName: 'Leo' }] },
      { recentDoses: [{ kind: 'movedFrom', otherName: 'Mia' }] },
    ]);
    expect(phone.getDoses(profileId)).toEqual([]);
  });
});

describe('an episode whose only entry was moved on one phone', () => {
  function moveOnlyDose() {
    const phones = createSyncedPhones();
    const { phone, dose } = phones;
    changeDose(phone, dose, phone.addChild({ name: 'Leo' }), 11);
    return phones;
  }

  it("does not come back from the other phone's file", () => {
    const { phone, otherPhone, profileId } = moveOnlyDose();
    sendFile(otherPhone, phone);
    expect(phone.getActiveEpisode(profileId)).toBeUndefined();
  });

  it('is removed on the other phone', () => {
    const { phone, otherPhone, profileId } = moveOnlyDose();
    sendFile(phone, otherPhone);
    expect(otherPhone.getActiveEpisode(profileId)).toBeUndefined();
  });

  it('stays on the other phone if it has a note there', () => {
    const { phone, otherPhone, profileId, dose } = moveOnlyDose();
    otherPhone.dispatch(updateEpisodeNote(dose.episodeId, 'Sore throat'));
    sendFile(phone, otherPhone);
    expect(otherPhone.getActiveEpisode(profileId).note).toBe('Sore throat');
  });

  it('comes back with an entry that only the other phone has', () => {
    const { phone, otherPhone, profileId, dose } = moveOnlyDose();
    otherPhone.logTemperatureAt(profileId, 9);
    sendFile(otherPhone, phone);
    expect(phone.getActiveEpisode(profileId).id).toBe(dose.episodeId);
  });
});

it('keeps a reset episode that the file does not have', () => {
  const { phone, otherPhone, profileId, dose } = createSyncedPhones();
  phone.dispatch(resetEpisode(dose.episodeId));
  otherPhone.dispatch(deleteEpisode(dose.episodeId));
  sendFile(otherPhone, phone);
  expect(phone.getActiveEpisode(profileId).id).toBe(dose.episodeId);
});

describe('an episode ended on one phone', () => {
  it('ends on the other', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    endActiveEpisode(otherPhone, profileId, 11);
    expect(sendFile(otherPhone, phone).people).toMatchObject([
      { counts: { endedEpisodes: 1 } },
    ]);
    expect(getEpisodes(phone)).toMatchObject([
      { endedAt: getHourTimestamp(11) },
    ]);
  });

  it('is active on both when the other has a later entry', () => {
    const { phone, otherPhone, profileId } = createSyncedPhones();
    endActiveEpisode(phone, profileId, 11);
    otherPhone.logDoseAt(profileId, 13);
    const text = exportText(phone);
    sendFile(otherPhone, phone);
    importText(otherPhone, text);
    expect([phone, otherPhone].flatMap(getEpisodes)).toMatchObject([
      { status: 'active' },
      { status: 'active' },
    ]);
  });

  it('keeps a note that only the other phone has', () => {
    const { phone, otherPhone, profileId, dose } = createSyncedPhones();
    phone.dispatch(updateEpisodeNote(dose.episodeId, 'Ear infection'));
    endActiveEpisode(otherPhone, profileId, 11);
    sendFile(otherPhone, phone);
    expect(getEpisodes(phone)).toMatchObject([
      { status: 'completed', note: 'Ear infection' },
    ]);
  });
});

describe('two active episodes of one person', () => {
  function startEpisodesSeparately() {
    const phone = createHarnessWithChild();
    const { profileId } = phone;
    const otherPhone = createStoreHarness();
    sendFile(phone, otherPhone);
    const { dose } = phone.logDoseAt(profileId, 4);
    otherPhone.logDoseAt(profileId, 9);
    return { phone, otherPhone, profileId, firstEpisodeId: dose.episodeId };
  }

  it('become the one that started first, on both phones', () => {
    const { phone, otherPhone, firstEpisodeId: id } = startEpisodesSeparately();
    sendFile(otherPhone, phone);
    sendFile(phone, otherPhone);
    expect([phone, otherPhone].flatMap(getEpisodes)).toMatchObject([
      { id },
      { id },
    ]);
  });

  it('are not counted as a new episode', () => {
    const { phone, otherPhone } = startEpisodesSeparately();
    expect(sendFile(phone, otherPhone).people[0].counts).toEqual({
      addedDoses: 1,
    });
  });

  it('stay ended when the same file is imported after the illness', () => {
    const { phone, otherPhone, profileId } = startEpisodesSeparately();
    sendFile(otherPhone, phone);
    endActiveEpisode(phone, profileId, 20);
    expect(isEmptySummary(sendFile(otherPhone, phone))).toBe(true);
    expect(getEpisodes(phone)).toMatchObject([{ status: 'completed' }]);
  });
});
