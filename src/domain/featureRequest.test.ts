import { featureRequestFormSchema } from './featureRequest';
import openApiDocument from '../../server/openapi.json';

const serverFields = openApiDocument.components.schemas.FeatureRequest.properties;

describe.each(['message', 'contact'])('featureRequestFormSchema: %s', (field) => {
  const { maxLength } = serverFields[field];
  const isAccepted = (length) =>
    featureRequestFormSchema.safeParse({ message: 'a', contact: '', [field]: '𠮷'.repeat(length) })
      .success;

  it("accepts the server's maxLength in code points", () => {
    expect(isAccepted(maxLength)).toBe(true);
  });

  it("rejects a text above the server's maxLength", () => {
    expect(isAccepted(maxLength + 1)).toBe(false);
  });
});
