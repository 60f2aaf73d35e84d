import createAppConfig from '../../app.config';

const originalEnvironment = process.env;

function getConfiguredApiUrl(apiUrl) {
  process.env = { ...originalEnvironment, NAJIMI_API_URL: apiUrl };
  return createAppConfig({ projectRoot: process.cwd() }).extra.apiUrl;
}

afterEach(() => {
  process.env = originalEnvironment;
});

describe('NAJIMI_API_URL', () => {
  it('is embedded when it is an HTTPS URL', () => {
    expect(getConfiguredApiUrl('https://api.example.com/v1')).toBe('https://api.example.com/v1');
  });

  it.each([undefined, ''])('configures no server when it is %p', (apiUrl) => {
    expect(getConfiguredApiUrl(apiUrl)).toBeUndefined();
  });

  it.each(['http://api.example.com', 'api.example.com', 'https://'])('rejects %p', (apiUrl) => {
    expect(() => getConfiguredApiUrl(apiUrl)).toThrow('must be an https:// URL');
  });
});
