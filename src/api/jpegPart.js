// React Native reads the file itself. Android refuses a part that states no type.
export const jpegPart = async (uri, name) => ({ uri, name, type: 'image/jpeg' });
