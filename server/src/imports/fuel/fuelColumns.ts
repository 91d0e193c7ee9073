import type { ColumnUse } from '@dutyline/core';
import { parseBoolean } from '../../infrastructure/table-files/cellValues';
import type { ColumnRules } from '../columns/mapColumns';
import { classifyProduct, classifyStatus, parseQuantityUnit } from './fuelWords';

/** Columns whose values can look like a product or a unit, such as a driver named Cash, but never are one. */
const UNRELATED_HEADER_PATTERN =
  /driver|employee|name|card|pay|paid|tender|billing|chain|brand|address|plate|vehicle|make|model/i;
const SIGNIFICANT_FLAG_PATTERN = /refund|revers|void|cancel|ifta|tax|personal/i;

function isSignificantCell(text: string, header: string, usedFields: Set<ColumnUse>): boolean {
  const status = classifyStatus(text);
  if (status) return status !== 'valid';
  // A column of diesel gallons settles both the product and the unit.
  if (usedFields.has('dieselGallons')) return false;

  const isFlag = /\p{L}/u.test(text) && parseBoolean(text) !== undefined;
  if (isFlag) return SIGNIFICANT_FLAG_PATTERN.test(header) || classifyProduct(header) === 'notFuel';
  if (UNRELATED_HEADER_PATTERN.test(header) || !/\p{L}/u.test(text)) return false;
  const product = classifyProduct(text);
  return parseQuantityUnit(text) === 'litres' || (product !== undefined && product !== 'truckFuel');
}

/** The headers include those of EFS, Comdata, WEX, Motive and Samsara. */
export const FUEL_COLUMN_RULES: ColumnRules = {
  headersByField: {
    date: [
      'transactiondate',
      'trandate',
      'transdate',
      'purchasedate',
      'dateofpurchase',
      'fueldate',
      'date',
      'datetime',
      'purchasedat',
      'transactiontime',
    ],
    unitNumber: [
      'truck',
      'tractor',
      'vehicle',
      'vehiclename',
      'customvehicleassetid',
      'unit',
      'unitid',
      'truckid',
      'vehicleid',
      'asset',
    ],
    jurisdiction: [
      'truckstopstate',
      'merchantstateprovince',
      'merchantstate',
      'locationstate',
      'jurisdiction',
      'stateprov',
      'stateprovince',
      'stateorprovince',
      'state',
      'province',
      'st',
    ],
    product: [
      'fueltype',
      'iftafueltype',
      'item',
      'itemdescription',
      'product',
      'productname',
      'producttype',
      'productdescription',
      'description',
      'category',
      'type',
      'transactiontype',
    ],
    gallons: [
      'gallons',
      'gal',
      'gals',
      'totalgallons',
      'fuelgallons',
      'gallonspurchased',
      'quantitygal',
      'qtygal',
      'volumegal',
      'quantitygallons',
    ],
    litres: [
      'litres',
      'liters',
      'fuelquantityliters',
      'quantityl',
      'qtyl',
      'volumel',
      'quantitylitres',
      'quantityliters',
    ],
    quantity: ['quantity', 'qty', 'fuelquantity', 'fuelqty', 'volume', 'units'],
    quantityUnit: ['unitofmeasure', 'uom', 'fuelunit', 'quantityunit', 'volumeunit', 'measure', 'currency'],
    amount: [
      'totalfuelcost',
      'fuelcost',
      'fuelamount',
      'amount',
      'amt',
      'amountusd',
      'total',
      'totalcost',
      'totalamount',
      'totalpaid',
      'totalprice',
      'amountpaid',
      'netcost',
      'cost',
      'transactionprice',
    ],
    // Comdata's tractor total includes DEF, so its two diesel grades are added instead.
    dieselGallons: ['2dieselgallons', 'number1fuelgallons', 'dieselgallons'],
    dieselAmount: ['2dieselcost', 'number1fuelcost', 'dieselcost', 'dieselamount'],
    seller: [
      'seller',
      'vendor',
      'merchant',
      'merchantname',
      'station',
      'truckstop',
      'truckstopname',
      'location',
      'locationname',
      'city',
      'merchantcity',
      'truckstopcity',
    ],
    invoice: [
      'invoice',
      'transaction',
      'transactionid',
      'transid',
      'receipt',
      'transactionreference',
      'reference',
      'ref',
    ],
    status: ['cancelflag', 'cancelled', 'canceled', 'void', 'voided', 'transactionstatus', 'status'],
  },
  requiredFields: [
    ['date'],
    ['jurisdiction'],
    ['quantity', 'gallons', 'litres', 'dieselGallons'],
    ['amount', 'dieselAmount'],
  ],
  isSignificantCell,
};
