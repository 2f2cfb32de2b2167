// This module imports nothing, so that browser tests can link to the sample records.

export function createSampleId(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export const SAMPLE_IDS = {
  adalimumab: createSampleId(1),
  adalimumabRequest: createSampleId(2),
  adalimumabDenial: createSampleId(3),
  adalimumabCall: createSampleId(4),
  adalimumabReference: createSampleId(5),
  denialLetter: createSampleId(6),
  stepTherapy: createSampleId(7),
  expiredRequest: createSampleId(8),
  lumbarMri: createSampleId(9),
  submittedRequest: createSampleId(10),
  kneeMri: createSampleId(11),
  kneeMriRequest: createSampleId(12),
  lostAppeal: createSampleId(13),
  wonAppeal: createSampleId(14),
  missingAttachment: createSampleId(15),
  wheelchair: createSampleId(16),
  wheelchairRequest: createSampleId(17),
  complaint: createSampleId(18),
  followUpCall: createSampleId(19),
  physicalTherapy: createSampleId(20),
  approvedRequest: createSampleId(21),
};

export const LONG_SAMPLE_IDS = {
  treatment: createSampleId(101),
  request: createSampleId(102),
  denial: createSampleId(103),
  appeal: createSampleId(104),
  communication: createSampleId(105),
  reference: createSampleId(106),
  attachment: createSampleId(107),
};
