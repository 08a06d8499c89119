export async function jpegPart(uri, name) {
  const local = await fetch(uri);
  return new File([await local.blob()], name, { type: 'image/jpeg' });
}
