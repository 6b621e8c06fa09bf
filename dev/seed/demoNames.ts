export const femaleFirstNames = (
  'Anouk Eva Femke Isa Julia Lieke Lotte Marieke Maud Mila Noor Roos Saar Tess Zoë Amira Chloé ' +
  'Elif Inès Mei Nadia Olivia Priya Floor Hanna Liselotte'
).split(' ');

export const maleFirstNames = (
  'Bram Floris Gijs Jasper Joost Lars Luuk Mees Milan Pepijn Sem Stijn Teun Thijs Wouter Arjun ' +
  'Björn Diego Kofi Liam Mehdi Noah Youssef Hidde Jan-Willem'
).split(' ');

export const lastNames = (
  "Bakker,de Boer,van den Berg,Bos,Dekker,van Dijk,de Graaf,Hendriks,van 't Hof,de Jong,Kok," +
  'van Leeuwen,Meijer,Peters,Smit,Vos,de Vries,Willems,van der Heijden-Oosterhuis,Boateng,Chen,' +
  "Demir,Jovanović,Kowalski,Müller,O'Brien,el Idrissi,Ramdin,da Silva"
).split(',');
