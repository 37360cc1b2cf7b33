import {inOneLanguage, namesInTags} from './nameTags';

test.each([
  [
    {name: 'Sonnenbahn', 'name:it': 'Sole', alt_name: 'Sonne;SONNENBAHN'},
    ['Sonnenbahn', 'Sole', 'Sonne'],
  ],
  [{old_name: 'Stube', 'name:de': 'Waldstube'}, ['Waldstube', 'Stube']],
  [{name: 'Horn', 'name:ja': 'ホルン', 'name:etymology': 'A horn'}, ['Horn']],
  [{name: 'Alm - Malga', 'name:it': 'Malga'}, ['Alm', 'Malga', 'Alm - Malga']],
  [{name: 'Dorf - Gipfel'}, ['Dorf - Gipfel']],
  [{}, ['']],
])('%j is called %j', (tags, [name, ...otherNames]) => {
  expect(inOneLanguage(namesInTags(tags))).toEqual({name, otherNames});
});
