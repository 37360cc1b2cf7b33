import {lockErasureKey} from './erasureKeys';

it('keeps the stored form of a key, without which no existing account could sign in', async () => {
  const secrets = {
    password: 'fresh powder',
    recoveryCode: 'ABCDEFGHJKMNPQRSTUVW',
  };
  expect(await lockErasureKey('A'.repeat(43), secrets)).toEqual({
    userId: '084c769e-1c17-488f-8375-6f13963e5da2',
    keyHash: expect.any(String),
    lockedByPassword: 'RFTbLg1uD8wngM9b1vk-ntSrkCMJ9Yi2xM5j7GvuhWJK9ZKoyXcPkw',
    lockedByRecoveryCode:
      '_rSKGb1uCpscyZRTbVQ1CPh6ftHmzTH7q9_xCNNAM6DrYOhntou-gQ',
  });
});
